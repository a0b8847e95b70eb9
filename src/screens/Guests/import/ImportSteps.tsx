import {useState} from 'react';
import {useSubEventSummaries} from '../../../api/subEvents';
import {DiscardDialog} from '../../../components/forms/DiscardDialog';
import {MappingStep} from './mapping/MappingStep';
import {ReviewStep} from './review/ReviewStep';
import {useImportDraft, type ImportSource} from './useImportDraft';

interface ImportStepsProps {
  eventId: string;
  source: ImportSource;
  onClose: () => void;
}

/** The mapping and the review of one file. Text with one guest a line has no columns to map. */
export function ImportSteps({eventId, source, onClose}: ImportStepsProps) {
  const draft = useImportDraft(eventId, source);
  const subEvents = useSubEventSummaries(eventId);
  const hasColumns = source.preview.columns.length > 0;
  const [isMapping, setIsMapping] = useState(hasColumns);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(hasMappingEdits = false) {
    if (draft.hasEdits || hasMappingEdits) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      {isMapping ? (
        <MappingStep
          draft={draft}
          subEvents={subEvents}
          onContinue={() => setIsMapping(false)}
          onClose={requestClose}
        />
      ) : (
        <ReviewStep
          draft={draft}
          onBack={() => (hasColumns ? setIsMapping(true) : requestClose())}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
