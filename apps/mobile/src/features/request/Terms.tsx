import { exampleDeal } from '@vigie/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { dealLines } from '../../data';
import { Card, Ledger, Row, Rows, Section, Text, useWords } from '../../ui';

export function Terms({ askingCents, rateBp }: { askingCents: number; rateBp: number }): ReactNode {
  const { t, format } = useWords();
  return (
    <Section title={t('request.confirm.cost')}>
      <Card>
        <Text strong>{t('request.confirm.rule', { rate: format.rate(rateBp) })}</Text>
        <Text variant="callout" color="muted">
          {t('request.confirm.example')}
        </Text>
        <Ledger groups={dealLines(t, format, exampleDeal(askingCents, rateBp))} />
      </Card>
      <Rows>
        <Row
          icon={ShieldCheck}
          title={t('request.confirm.guarantee')}
          detail={t('request.confirm.guaranteeTerms')}
        />
      </Rows>
    </Section>
  );
}
