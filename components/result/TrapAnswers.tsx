import type { ReactElement } from 'react';

import type { TrapView } from '../../services/result/presentPrediction';
import { SectionHeading } from '../ui/SectionHeading';
import { TrapCard } from './TrapCard';

export function TrapAnswers({
  traps,
  onTryReagent,
}: {
  traps: readonly TrapView[];
  onTryReagent: (reagentId: string) => void;
}): ReactElement | null {
  if (traps.length === 0) return null;
  return (
    <>
      <SectionHeading title="Trap answers" />
      {traps.map((trap, index) => (
        <TrapCard key={index} trap={trap} onTryReagent={onTryReagent} />
      ))}
    </>
  );
}
