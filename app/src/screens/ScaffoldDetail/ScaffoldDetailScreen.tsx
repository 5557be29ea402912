import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { selectTag, useAppSelector } from '../../store';
import { ScaffoldOverview } from './ScaffoldOverview';

/** Follows a scanned tag that the recheck has found retired, unassigned or on another scaffold. */
function ScannedTagRedirect({ tagCode }: { tagCode: string }): null {
  const isFocused = useIsFocused();
  const { replace } = useNavigate();
  useEffect(() => {
    if (isFocused) replace({ screen: 'ScannedTag', params: { tagCode } });
  }, [isFocused, replace, tagCode]);
  return null;
}

export default function ScaffoldDetailScreen({ route }: ScreenProps<'ScaffoldDetail'>): ReactNode {
  const { scaffoldId, tagCode } = route.params;
  const scannedTag = useAppSelector((state) =>
    tagCode === undefined ? undefined : selectTag(state, tagCode),
  );
  if (scannedTag && (scannedTag.state !== 'linked' || scannedTag.scaffoldId !== scaffoldId)) {
    return <ScannedTagRedirect tagCode={scannedTag.code} />;
  }
  return (
    <ScaffoldLoader key={scaffoldId} scaffoldId={scaffoldId}>
      {(item) => <ScaffoldOverview item={item} />}
    </ScaffoldLoader>
  );
}
