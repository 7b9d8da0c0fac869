import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { showToast } from '@/lib/feedback/toasts';
import { createBlankLine, MAX_LINE_COUNT, type LineInput } from '@/lib/quotes/quote-schema';

import { LineFields } from './line-fields';
import { LineSummary } from './line-summary';
import type { QuoteControl } from './use-quote-form';

type QuoteLinesProps = {
  control: QuoteControl;
  expandedIndex?: number;
  onExpand: (index?: number) => void;
};

export function QuoteLines({ control, expandedIndex, onExpand }: QuoteLinesProps) {
  const { t } = useTranslation();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const [lines, currency] = useWatch({ control, name: ['lines', 'currency'] });
  const isFull = fields.length >= MAX_LINE_COUNT;

  function addLine() {
    onExpand(fields.length);
    append(createBlankLine(lines.at(-1)?.vatPct ?? ''));
  }

  function removeLine(index: number, line: LineInput) {
    onExpand(undefined);
    remove(index);
    showToast(t('quotes.editor.lineRemoved'), { onUndo: () => insert(index, line) });
  }

  return (
    <Section
      title={t('quotes.editor.lines')}
      detail={t('quotes.editor.pricesExcludeVat')}
      footnote={isFull ? t('quotes.editor.lineLimit', { maxCount: MAX_LINE_COUNT }) : undefined}
    >
      <RowGroup dividerInset={0}>
        {fields.map((field, index) => {
          const lineProps = { index, line: lines[index] ?? field, currency };
          if (index !== expandedIndex)
            return <LineSummary key={field.id} {...lineProps} onPress={() => onExpand(index)} />;
          const onRemove = fields.length > 1 ? () => removeLine(index, lineProps.line) : undefined;
          return <LineFields key={field.id} {...lineProps} control={control} onRemove={onRemove} />;
        })}
        <Button
          variant="text"
          icon="plus"
          label={t('quotes.editor.addLine')}
          isDisabled={isFull}
          onPress={addLine}
        />
      </RowGroup>
    </Section>
  );
}
