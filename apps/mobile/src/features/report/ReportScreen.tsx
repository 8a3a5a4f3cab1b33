import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { showsPapers } from '@vigie/domain';
import { outlineReport } from '@vigie/i18n/checklist';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { carName, keptOffline, tallyOf, useAccount, useBooking } from '../../data';
import {
  AwaitingScreen,
  Card,
  Divider,
  dotted,
  Row,
  Rows,
  Screen,
  Section,
  Stack,
  Tally,
  Text,
  useWords,
} from '../../ui';
import { CarDiagram } from './CarDiagram';
import { CategoryRow } from './CategoryRow';
import { Gallery, PictureStrip } from './Gallery';
import { LineRow } from './LineRow';
import { ShareSheet } from './ShareSheet';
import { Verdict } from './Verdict';

export const ReportScreen = observer(function ReportScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t, format, language } = useWords();
  const { api } = useAccount();
  const { booking, query } = useBooking(route.params.bookingId);
  const reportQuery = useQuery({
    ...keptOffline,
    queryKey: ['report', route.params.bookingId],
    queryFn: () => api.getReport(route.params),
  });
  const [sharing, setSharing] = useState(false);
  const report = reportQuery.data;
  if (!booking || !report)
    return <AwaitingScreen title={t('report.title')} request={booking ? reportQuery : query} />;

  const { findings, notChecked, sections } = outlineReport(language, booking, report.answers);
  const lines = sections.flatMap((section) => section.lines);
  const scanned = lines.filter((line) =>
    report.pictures.some(({ code, kind }) => code === line.code && kind === 'scan'),
  );
  const signature = t('report.signed', {
    name: booking.specialist.name,
    date: format.date(report.submittedAt),
  });
  return (
    <Screen
      title={t('report.title')}
      subtitle={dotted(carName(booking), booking.vehicle.year)}
      action={{ icon: Share, label: t('report.share.action'), onPress: () => setSharing(true) }}
    >
      <Gallery pictures={report.pictures} lines={lines}>
        <Verdict report={report} />
        <Tally counts={tallyOf(t, report.answers)} />
        <Card>
          <CarDiagram findings={findings} />
          <Divider />
          {findings.length === 0 && <Text color="muted">{t('report.noFindings')}</Text>}
          {findings.map((line) => (
            <LineRow key={line.code} line={line} number={line.number} />
          ))}
        </Card>
        {notChecked.length > 0 && (
          <Section title={t('report.notChecked')}>
            <Card>
              {notChecked.map((line) => (
                <LineRow key={line.code} line={line} />
              ))}
            </Card>
          </Section>
        )}
        {booking.questions.length > 0 && (
          <Section title={t('report.questions')}>
            <Rows>
              {booking.questions.map((question, at) => (
                <Row key={at} title={question} detail={report.replies[at]} />
              ))}
            </Rows>
          </Section>
        )}
        <Section title={t('report.allPoints')}>
          <Rows>
            {sections.map((section) => (
              <CategoryRow key={section.category} {...section} />
            ))}
          </Rows>
        </Section>
        {scanned.length > 0 && (
          <Section title={t('report.scans')}>
            <Card>
              {scanned.map(({ code, label }) => (
                <Stack key={code} gap="none">
                  <Text variant="callout" strong>
                    {label}
                  </Text>
                  <PictureStrip code={code} kind="scan" />
                </Stack>
              ))}
            </Card>
          </Section>
        )}
        <Section title={t('report.limits')}>
          <Text variant="callout" color="muted">
            {t('report.limitsText')}
          </Text>
        </Section>
        <Verdict report={report} signature={signature} />
      </Gallery>
      {sharing && (
        <ShareSheet
          booking={booking}
          hasPapers={report.pictures.some((picture) => showsPapers(picture))}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
});
