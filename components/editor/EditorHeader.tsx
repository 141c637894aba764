import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';

import type { Draft } from '../../database/schemas';
import { getDraftEditor } from '../../services/editor/draftEditor';
import { formatReagents, saveStructure, suggestName } from '../../services/saved/savedItems';
import { useServices } from '../app/AppServices';
import { SaveSheet } from '../saved/SaveSheet';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

export function EditorHeader({ draft, canSave }: { draft: Draft; canSave: boolean }): ReactElement {
  const { database, createId, getNow } = useServices();
  const [isNaming, setIsNaming] = useState(false);
  const reagents = formatReagents(draft.reagentIds);
  const saveDrawing = (name: string): void => {
    saveStructure(database, draft.drawing, { id: createId(), name, now: getNow() });
    getDraftEditor(database).showNotice('Added to Saved.');
  };
  return (
    <>
      <ScreenHeader
        center={
          <>
            <Text role="heading" variant="headline" isCentered maxFontSizeMultiplier={1.3}>
              Draw a reactant
            </Text>
            {reagents !== '' && (
              <Text variant="caption" color="textSecondary" isCentered numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {`for ${reagents}`}
              </Text>
            )}
          </>
        }
        trailing={
          <IconButton icon={Bookmark} label="Save structure" isDisabled={!canSave} onPress={() => setIsNaming(true)} />
        }
      />
      {isNaming && (
        <SaveSheet
          title="Save structure"
          suggestedName={suggestName(draft.drawing)}
          onSave={saveDrawing}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
