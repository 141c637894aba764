import type { ReactElement } from 'react';

import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { goBack } from '../ui/navigation';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { ProBenefits } from './ProBenefits';
import { SubscriptionStatusRow } from './SubscriptionStatusRow';

export function AlreadySubscribed(): ReactElement {
  return (
    <PaywallFrame
      footer={
        <>
          <Button label="Keep studying" onPress={goBack} />
          <PaywallLinks />
        </>
      }
    >
      <ProBenefits title="You already have Pro" />
      <Card isFlush>
        <SubscriptionStatusRow />
        <Divider inset={SPACE.lg} />
        <ManageSubscriptionRow />
      </Card>
    </PaywallFrame>
  );
}
