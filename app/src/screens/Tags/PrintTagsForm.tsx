import type { PaperSize, TagSheetQuery } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { DownloadButton } from '../../components/download/DownloadButton';
import { RadioGroup } from '../../components/form/RadioGroup';
import { Text } from '../../components/ui/Text';
import { downloadRequests } from '../../services/api/downloadRequests';

const PAPER_SIZE_OPTIONS = [
  { value: 'A4', label: 'A4', description: '8 labels a sheet, 99.1 × 67.7 mm' },
  { value: 'Letter', label: 'Letter', description: '6 labels a sheet, 4 × 3⅓ in' },
] as const;

interface PrintTagsFormProps extends Omit<TagSheetQuery, 'paperSize'> {
  onDelivered: () => void;
}

export function PrintTagsForm({ onDelivered, ...selection }: PrintTagsFormProps): ReactNode {
  const [paperSize, setPaperSize] = useState<PaperSize>('A4');
  return (
    <>
      <RadioGroup
        label="Paper size"
        options={PAPER_SIZE_OPTIONS}
        value={paperSize}
        onChange={setPaperSize}
      />
      <Text variant="detail" tone="neutral">
        Print at actual size on weatherproof labels, or on paper to laminate. Never put the same
        code on two scaffolds.
      </Text>
      <DownloadButton
        label="Download PDF"
        request={downloadRequests.getTagSheet({ ...selection, paperSize })}
        onDelivered={onDelivered}
      />
    </>
  );
}
