import { getUntickedItems, inspectionFormSchema } from '@putlog/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { FormStatus } from '../../components/form/useSchemaForm';
import { formatChecklistItems } from '../../components/inspection/checklistText';
import { useConfirm } from '../../components/overlay/useConfirm';
import { useToast } from '../../components/overlay/useToast';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import type { PhotoSource } from '../../platform/camera';
import type { Position } from '../../platform/device';
import {
  captureDraftPhotos,
  type Draft,
  type DraftValues,
  getErrorMessage,
  markJobTitleAsked,
  openDraft,
  type QueueItem,
  saveInspection,
  selectDraft,
  selectHasOutdatedResult,
  updateDraft,
  useAppDispatch,
  useAppSelector,
} from '../../store';

/** A save usually ends sooner, and a render of the form for its spinner would only delay it. */
const SPINNER_DELAY_MS = 150;

interface InspectionFormOptions {
  scaffoldId: string;
  isSaved: boolean;
  position: Position | null;
  onResultMissing: () => void;
  onSaved: (queueItem: QueueItem) => void;
}

export interface InspectionFormState extends FormStatus {
  draft: Draft;
  isCapturing: boolean;
  updateValues: (values: Partial<DraftValues>) => void;
  getFieldError: (name: keyof DraftValues) => string | undefined;
  capturePhotos: (source: PhotoSource) => void;
}

/** The form's values live in the persisted draft, so that they survive a kill. */
export function useInspectionForm({
  scaffoldId,
  isSaved,
  position,
  onResultMissing,
  onSaved,
}: InspectionFormOptions): InspectionFormState {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { haptics } = usePlatformServices();
  const rawDraft = useAppSelector((state) => selectDraft(state, scaffoldId));
  const isResultOutdated = useAppSelector((state) => selectHasOutdatedResult(state, scaffoldId));
  const draft = isResultOutdated
    ? { ...rawDraft, values: { ...rawDraft.values, result: null } }
    : rawDraft;
  const [shouldShowIssues, setShouldShowIssues] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const isSaving = useRef(false);
  const pendingCapture = useRef<Promise<void>>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isSaved) dispatch(openDraft(scaffoldId));
    }, [dispatch, scaffoldId, isSaved]),
  );

  const updateValues = useCallback(
    (values: Partial<DraftValues>) => {
      if (!isSaving.current) dispatch(updateDraft(scaffoldId, values));
    },
    [dispatch, scaffoldId],
  );

  const issues = inspectionFormSchema.safeParse(draft.values).error?.issues ?? [];
  const shownIssues = shouldShowIssues ? issues : [];

  function showFailure(error: unknown, suffix = ''): void {
    haptics.signalError();
    setFailureMessage(getErrorMessage(error) + suffix);
  }

  async function confirmUntickedItems(): Promise<boolean> {
    const untickedItems = getUntickedItems(draft.values.checklist);
    if (draft.values.result !== 'safe' || untickedItems.length === 0) return true;
    return confirm({
      title: 'Save as Safe with items not ticked?',
      message: `Not ticked: ${formatChecklistItems(untickedItems)}.`,
      confirmLabel: 'Save as Safe',
      cancelLabel: 'Go back',
    });
  }

  async function saveDraft(): Promise<void> {
    if (!(await confirmUntickedItems())) return;
    const spinnerTimer = setTimeout(() => setIsSubmitting(true), SPINNER_DELAY_MS);
    isSaving.current = true;
    try {
      // A photo that is still being resized belongs to this inspection, but never blocks Unsafe.
      await pendingCapture.current?.catch((error: unknown) => {
        if (draft.values.result !== 'unsafe') throw error;
        showToast(getErrorMessage(error), 'danger');
      });
      const queueItem = await dispatch(saveInspection(scaffoldId, position));
      dispatch(markJobTitleAsked());
      haptics.signalSuccess();
      onSaved(queueItem);
    } finally {
      isSaving.current = false;
      clearTimeout(spinnerTimer);
      setIsSubmitting(false);
    }
  }

  return {
    draft,
    isSubmitting,
    isCapturing,
    errorMessage:
      failureMessage ??
      (shownIssues.some(({ path }) => path[0] !== 'result')
        ? 'Check the fields marked above.'
        : undefined),
    updateValues,
    getFieldError: (name) =>
      name === 'result' && isResultOutdated
        ? getErrorMessage({ code: 'RESULT_OUTDATED' })
        : shownIssues.find(({ path }) => path[0] === name)?.message,
    capturePhotos: (source) => {
      setFailureMessage(undefined);
      setIsCapturing(true);
      pendingCapture.current = dispatch(captureDraftPhotos(scaffoldId, source));
      void pendingCapture.current.catch(showFailure).finally(() => {
        pendingCapture.current = null;
        setIsCapturing(false);
      });
    },
    submit: () => {
      setShouldShowIssues(issues.length > 0);
      setFailureMessage(undefined);
      if (draft.values.result === null) onResultMissing();
      if (issues.length > 0) return;
      const instruction =
        draft.values.result === 'unsafe' ? ' Close the scaffold and phone the office.' : '';
      void saveDraft().catch((error: unknown) =>
        showFailure(error, ` This inspection is not saved yet.${instruction}`),
      );
    },
  };
}
