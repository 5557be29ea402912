import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useNavigate } from '../../navigation/useNavigate';
import { selectIsOnline, useAppSelector } from '../../store';

export function UnassignedTagActions({ tagCode }: { tagCode: string }): ReactNode {
  const { navigate } = useNavigate();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          title="Linking a tag needs a connection"
          message="This tag may have been linked since your last sync. You can inspect without it."
          action={{ label: 'Find scaffold', to: { screen: 'Search' } }}
        />
      )}
      <Button
        label="Link to new scaffold"
        size="large"
        isDisabled={!isOnline}
        onPress={() => navigate({ screen: 'NewScaffold', params: { tagCode } })}
      />
      <Button
        label="Link to existing scaffold (replacement)"
        variant="outlined"
        size="large"
        isDisabled={!isOnline}
        onPress={() => navigate({ screen: 'LinkTag', params: { tagCode } })}
      />
    </>
  );
}
