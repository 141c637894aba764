import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { resetProgress } from '../../services/drill/resetProgress';
import { useServices } from '../app/AppServices';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useAnnouncement } from '../ui/useAnnouncement';

const DONE_MESSAGE = 'Your progress was reset.';

export function ResetProgressSettings(): ReactElement {
  const { database } = useServices();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'done'>('idle');
  const isDone = status === 'done';
  useAnnouncement(isDone ? DONE_MESSAGE : undefined);
  const confirmReset = (): void => {
    resetProgress(database);
    setStatus('done');
  };
  return (
    <Card isFlush>
      <ListRow
        title="Reset progress"
        label="Reset progress"
        titleColor="error"
        subtitle={isDone ? DONE_MESSAGE : 'Start the drill over from scratch'}
        leading={<Icon source={RotateCcw} color="error" />}
        trailing={isDone && <Icon source={CircleCheck} color="success" />}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ConfirmSheet
          title="Reset progress?"
          message="This deletes your drill schedule, your practice history and all predictions, including the saved ones. Saved structures, settings and Pro stay. It can’t be undone."
          confirmLabel="Reset"
          onConfirm={confirmReset}
          onCancel={() => setStatus('idle')}
        />
      )}
    </Card>
  );
}
