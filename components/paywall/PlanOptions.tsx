import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Product, PRODUCT_IDS, type ProductId } from '../../services/billing/BillingService';
import { describePlan } from '../../services/billing/planText';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlanOptionsProps {
  products: readonly Product[];
  selectedId: ProductId | undefined;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanOptions({ products, selectedId, isDisabled, onSelect }: PlanOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.plans}>
      {products.map((product) => {
        const { name, note, price } = describePlan(product);
        const isSelected = product.id === selectedId;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${price}, ${note}`}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(product.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={[styles.radio, isSelected && styles.selectedRadio]}>
              {isSelected && <Icon source={Check} size={14} color="onPrimary" />}
            </View>
            <View style={styles.summary}>
              <View style={styles.name}>
                <Text variant="strong">{name}</Text>
                <Text
                  variant={product.trialDayCount ? 'label' : 'caption'}
                  color={product.trialDayCount ? 'success' : 'textSecondary'}
                >
                  {note}
                </Text>
              </View>
              <Text variant="headline" style={styles.price}>
                {price}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Holds the space of the plans while their prices load. */
export function PlanSkeletons(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.plans}>
      {PRODUCT_IDS.map((productId) => (
        <View key={productId} style={styles.plan}>
          <View style={[styles.radio, styles.skeletonRadio]} />
          <View style={styles.summary}>
            <View style={styles.skeletonBar} />
            <View style={styles.skeletonBar} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plans: { gap: SPACE.md },
  plan: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives back the extra border width, so that the content stays still.
  selectedPlan: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: SPACE.lg - 1,
    paddingVertical: SPACE.md - 1,
  },
  radio: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    rowGap: 2,
  },
  name: { flexShrink: 1, minWidth: 112 },
  price: { flexShrink: 1 },
  skeletonRadio: { borderColor: colors.border },
  skeletonBar: { width: '35%', height: 16, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
}));
