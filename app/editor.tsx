import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useStored } from '../components/app/useStored';
import { EditorCanvas } from '../components/editor/EditorCanvas';
import { EditorHeader } from '../components/editor/EditorHeader';
import { ToolPalette } from '../components/editor/ToolPalette';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { type ToolName, TOOLS_BY_NAME } from '../services/editor/tools';
import { validateDrawing } from '../services/editor/validateDrawing';

const DEFAULT_TOOL_NAME: ToolName = 'Single bond';

export default function EditorScreen(): ReactElement {
  const draft = useStored('draft');
  const [toolName, setToolName] = useState(DEFAULT_TOOL_NAME);
  const isValid = validateDrawing(draft.drawing).length === 0;
  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader draft={draft} canSave={isValid} />}
      footer={<Button label="Next" isDisabled={!isValid} onPress={() => router.push('/reagents')} />}
    >
      <EditorCanvas
        drawing={draft.drawing}
        tool={TOOLS_BY_NAME[toolName]}
        onReplace={() => setToolName(DEFAULT_TOOL_NAME)}
      />
      <ToolPalette selectedName={toolName} onSelect={setToolName} />
    </Screen>
  );
}
