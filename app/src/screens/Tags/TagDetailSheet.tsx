import { formatTagCode, joinPhrases, type Tag } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { Sheet } from '../../components/overlay/Sheet';
import { TagQrCode } from '../../components/tag/TagQrCode';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { useNavigate } from '../../navigation/useNavigate';
import { PrintTagsForm } from './PrintTagsForm';
import { TAG_STATE_BADGES } from './tagStateBadges';
import { useTagDescription } from './useTagDescription';

const QR_CODE_SIZE = 231;

/** An unassigned or linked tag's QR code, with navigation and reprint actions. */
export function TagDetailSheet({ tag, onClose }: { tag: Tag; onClose: () => void }): ReactNode {
  const { code, scaffoldId } = tag;
  const { navigate } = useNavigate();
  const { scaffoldRef, projectName } = useTagDescription(tag);
  const [isPrinting, setIsPrinting] = useState(false);

  function openTagDestination(): void {
    onClose();
    navigate(
      scaffoldId
        ? { screen: 'ScaffoldDetail', params: { scaffoldId } }
        : { screen: 'ScannedTag', params: { tagCode: code } },
    );
  }

  return (
    <Sheet
      isOpen
      icon={isPrinting ? 'print' : 'pricetag'}
      title={`Tag ${formatTagCode(code)}`}
      subtitle={joinPhrases([TAG_STATE_BADGES[tag.state].label, scaffoldRef, projectName])}
      onClose={onClose}
    >
      {isPrinting ? (
        <>
          {scaffoldId !== null && (
            <Banner
              title="Destroy the old label"
              message="If it is lost, use Replace tag on the scaffold instead."
            />
          )}
          <PrintTagsForm code={code} onDelivered={onClose} />
        </>
      ) : (
        <>
          <Column align="center">
            <TagQrCode code={code} size={QR_CODE_SIZE} />
          </Column>
          <Button
            label={scaffoldId ? 'Open scaffold' : 'Link to a scaffold'}
            onPress={openTagDestination}
          />
          <Button
            label="Print this tag"
            icon="print-outline"
            variant="outlined"
            onPress={() => setIsPrinting(true)}
          />
        </>
      )}
    </Sheet>
  );
}
