import { formatDateTime, formatTagCode, RETIREMENT_REASON_LABELS } from '@putlog/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { Screen } from '../../components/layout/Screen';
import { formatCurrentTag } from '../../components/scaffold/formatCurrentTag';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Flex';
import { RowGroup } from '../../components/ui/RowGroup';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { selectScaffold, selectTag, selectTimeContext, useAppSelector } from '../../store';
import { LOOKUP_FAILURE_MESSAGES } from './lookupFailureMessages';
import { UnassignedTagActions } from './UnassignedTagActions';

/** A scanned tag that is on no scaffold: retired, or found to be unassigned by the recheck. */
export default function ScannedTagScreen({ route }: ScreenProps<'ScannedTag'>): ReactNode {
  const { tagCode } = route.params;
  const isFocused = useIsFocused();
  const { popTo, replace } = useNavigate();
  const timeContext = useAppSelector(selectTimeContext);
  const tag = useAppSelector((state) => selectTag(state, tagCode));
  const scaffoldId = tag?.scaffoldId;
  const scaffold = useAppSelector((state) =>
    scaffoldId ? selectScaffold(state, scaffoldId) : undefined,
  );
  const isLinked = tag?.state === 'linked';

  useEffect(() => {
    if (isFocused && isLinked && scaffoldId)
      replace({ screen: 'ScaffoldDetail', params: { scaffoldId, tagCode } });
  }, [isFocused, isLinked, scaffoldId, tagCode, replace]);

  if (!tag) return <MessageScreen screenTitle="Tag" {...LOOKUP_FAILURE_MESSAGES.notRecognised} />;
  if (isLinked) return null;
  return (
    <Screen
      title={`Tag ${formatTagCode(tagCode)}`}
      footer={
        <Row gap="sm" isWrapping>
          <Button
            label="Scan another"
            variant="outlined"
            size="large"
            isExpanded
            onPress={() => popTo({ screen: 'Scanner' })}
          />
          {scaffoldId && (
            <Button
              label="Open scaffold"
              size="large"
              isExpanded
              to={{ screen: 'ScaffoldDetail', params: { scaffoldId } }}
            />
          )}
        </Row>
      }
    >
      {tag.retirement ? (
        <>
          <Card>
            <EmptyState
              icon="ban"
              tone="danger"
              title="This tag was retired"
              message="It says nothing about the scaffold that it hangs on. Take it down, and scan the scaffold’s current tag."
            />
          </Card>
          <RowGroup>
            <DetailRow label="Date" value={formatDateTime(tag.retirement.retiredAt, timeContext)} />
            <DetailRow label="Reason" value={RETIREMENT_REASON_LABELS[tag.retirement.reason]} />
            {scaffold && <DetailRow label="Scaffold" value={scaffold.ref} />}
            {scaffold && <DetailRow label="Current tag" value={formatCurrentTag(scaffold)} />}
          </RowGroup>
        </>
      ) : (
        <Card>
          <EmptyState
            icon="pricetag"
            title="This tag is not linked to a scaffold"
            message="If it hangs on one, do not use that scaffold until it is linked and inspected."
          />
          <UnassignedTagActions tagCode={tagCode} />
        </Card>
      )}
    </Screen>
  );
}
