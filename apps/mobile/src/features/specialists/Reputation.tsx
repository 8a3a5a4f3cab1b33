import type { SpecialistCard } from '@vigie/api';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { dotted, Inline, Text, useColors, useWords } from '../../ui';

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t, format } = useWords();
  const { ink } = useColors();
  return (
    <Inline
      gap="xs"
      role="img"
      accessible
      aria-label={t('specialists.rated', { rating: format.rating(rating) })}
    >
      <Star size={14} color={ink} fill={ink} />
      <Text variant="callout" strong>
        {format.rating(rating)}
      </Text>
    </Inline>
  );
}

export function Reputation({ specialist }: { specialist: SpecialistCard }): ReactNode {
  const { t } = useWords();
  const { rating, reviewCount, experienceYears } = specialist;
  return (
    <Inline gap="xs" wrap>
      {rating !== null && <Stars rating={rating} />}
      <Text variant="callout" color="muted">
        {dotted(
          rating === null ? t('specialists.new') : `(${reviewCount})`,
          t('specialists.years', { count: experienceYears }),
        )}
      </Text>
    </Inline>
  );
}
