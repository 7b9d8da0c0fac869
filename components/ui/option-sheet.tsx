import { BottomSheet, type SheetProps } from './bottom-sheet';
import { RadioRow } from './radio-row';
import { RowGroup } from './row-group';
import { SearchableList } from './searchable-list';
import type { RowContentProps } from './settings-row';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export type Option<Value> = RowContentProps & { value: Value };

type OptionSheetProps<Value> = SheetProps & {
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
};

/** A single-choice sheet that closes on selection. A long list of options gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption({ value, ...rowProps }: Option<Value>) {
    return (
      <RadioRow
        key={String(value)}
        {...rowProps}
        isSelected={value === selectedValue}
        onSelect={() => {
          sheetProps.onDismiss();
          onSelect(value);
        }}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={!isSearchable}>
      {isSearchable ? (
        <SearchableList items={options} renderItem={renderOption} />
      ) : (
        <RowGroup dividerInset={0}>{options.map(renderOption)}</RowGroup>
      )}
    </BottomSheet>
  );
}
