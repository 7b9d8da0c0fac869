import { Divider as PaperDivider } from 'react-native-paper';

type DividerProps = { inset?: number };

export function Divider({ inset = 0 }: DividerProps) {
  return <PaperDivider bold style={{ marginLeft: inset }} />;
}
