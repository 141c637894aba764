import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ReactElement, useState } from 'react';

import type { Prediction } from '../../database/schemas';
import { savePrediction, suggestName } from '../../services/saved/savedItems';
import { useServices } from '../app/AppServices';
import { useIsNarrow } from '../app/useIsNarrow';
import { useStored } from '../app/useStored';
import { Button } from '../ui/Button';
import { SaveSheet } from './SaveSheet';

/** Saves the prediction under a name. Once it is saved, the button leads to the Saved list. */
export function SavePredictionButton({ prediction }: { prediction: Prediction }): ReactElement {
  const { database } = useServices();
  const isSaved = useStored('predictions').some(({ id, saved }) => id === prediction.id && saved);
  const isNarrow = useIsNarrow();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        variant="secondary"
        isLabelHidden={isNarrow}
        icon={isSaved ? BookmarkCheck : Bookmark}
        onPress={() => (isSaved ? router.push('/saved') : setIsNaming(true))}
      />
      {isNaming && (
        <SaveSheet
          title="Save prediction"
          suggestedName={suggestName(prediction.reactant, prediction.reagentIds)}
          onSave={(name) => savePrediction(database, prediction, name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
