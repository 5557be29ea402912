import { formatRelativeDateTime, type Scaffold } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { Banner } from '../../components/ui/Banner';
import type { LocationResult } from '../../platform/device';
import { selectTimeContext, useAppSelector } from '../../store';
import { ChecklistCard } from './ChecklistCard';
import { DismantledBanner } from './DismantledBanner';
import { JobTitleCard } from './JobTitleCard';
import { LocationNote } from './LocationNote';
import { NotesCard } from './NotesCard';
import { PhotosCard } from './PhotosCard';
import { PreviousFindings } from './PreviousFindings';
import { ResultPicker } from './ResultPicker';
import type { InspectionFormState } from './useInspectionForm';

interface InspectionFieldsProps {
  scaffold: Scaffold;
  form: InspectionFormState;
  location: LocationResult | null;
}

export function InspectionFields({ scaffold, form, location }: InspectionFieldsProps): ReactNode {
  const { values, updatedAt } = form.draft;
  const areNotesFirst = values.result === 'unsafe';
  const [restoredAt, setRestoredAt] = useState(updatedAt);
  // The restored draft has been discarded, or saved in another tab.
  if (updatedAt === null && restoredAt !== null) setRestoredAt(null);
  const restoredTime = useAppSelector(
    (state) => restoredAt !== null && formatRelativeDateTime(restoredAt, selectTimeContext(state)),
  );

  return (
    <>
      <ReadOnlyBanner />
      <DismantledBanner scaffold={scaffold} />
      {restoredTime && (
        <Banner
          icon="create-outline"
          title={`Your draft from ${restoredTime}`}
          message="Check that it still holds before you save."
        />
      )}
      {scaffold.lastInspection && <PreviousFindings inspection={scaffold.lastInspection} />}
      <JobTitleCard form={form} />
      <ResultPicker
        value={values.result}
        error={form.getFieldError('result')}
        onChange={form.updateValues}
      />
      {areNotesFirst && <NotesCard form={form} />}
      <ChecklistCard value={values.checklist} onChange={form.updateValues} />
      <PhotosCard
        draft={form.draft}
        isCapturing={form.isCapturing}
        onCapture={form.capturePhotos}
      />
      {!areNotesFirst && <NotesCard form={form} />}
      <LocationNote location={location} />
    </>
  );
}
