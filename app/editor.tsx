import { router, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useStored } from '../components/app/useStored';
import { EditorCanvas } from '../components/editor/EditorCanvas';
import { EditorHeader } from '../components/editor/EditorHeader';
import { ToolPalette } from '../components/editor/ToolPalette';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { type ToolName, TOOLS_BY_NAME } from '../services/editor/tools';
import { validateDrawing } from '../services/editor/validateDrawing';

/** A drag to the right on the canvas draws a bond, so only a swipe from the screen's edge goes back. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function EditorScreen(): ReactElement {
  const draft = useStored('draft');
  const [toolName, setToolName] = useState<ToolName>('Single bond');
  const isValid = validateDrawing(draft.drawing).length === 0;
  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader draft={draft} canSave={isValid} />}
      footer={<Button label="Next" isDisabled={!isValid} onPress={() => router.push('/reagents')} />}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <EditorCanvas drawing={draft.drawing} tool={TOOLS_BY_NAME[toolName]} />
      <ToolPalette selectedName={toolName} onSelect={setToolName} />
    </Screen>
  );
}
