import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Booking } from '@vigie/api';
import { chosen, LIMITS, OPINIONS, typedFields } from '@vigie/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { carName, tallyOf, useBooking, useCan, useDeviceWrite, useDraft } from '../../data';
import {
  AwaitingScreen,
  Button,
  Choice,
  ErrorNotice,
  Field,
  FormField,
  Notice,
  Rows,
  Screen,
  Section,
  Tally,
  Text,
  useDraftForm,
  useIssueWording,
  useWords,
} from '../../ui';
import { useInspection } from './inspection';

const Form = v.object({
  opinion: chosen(v.picklist(OPINIONS)),
  summary: typedFields.summary,
  replies: v.array(v.pipe(typedFields.note, v.nonEmpty('required'))),
});

export const OpinionScreen = observer(function OpinionScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t } = useWords();
  const { booking, query } = useBooking(route.params.bookingId);
  return booking ? (
    <OpinionForm booking={booking} />
  ) : (
    <AwaitingScreen title={t('inspection.opinion.title')} request={query} />
  );
});

const OpinionForm = observer(function OpinionForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { bookingId, fieldwork, checklist, missing, answers } = useInspection(booking);
  const can = useCan(booking);
  const { write, error } = useDeviceWrite();

  // A report that the server refused is still here to be sent again.
  const refused = fieldwork.outbox.find(bookingId, 'submit');
  const draft = useDraft(`opinion/${bookingId}`, {
    opinion: refused?.opinion ?? null,
    summary: refused?.summary ?? '',
    replies: refused?.replies ?? booking.questions.map(() => ''),
  });
  const { control, handleSubmit, discardDraft } = useDraftForm(draft, Form);
  const { field, fieldState } = useController({ control, name: 'opinion' });
  const opinionError = useIssueWording()(fieldState.error?.message);

  const submit = handleSubmit((report) => {
    if (
      !write(() =>
        fieldwork.submit(
          bookingId,
          checklist.map(({ code }) => code),
          report,
        ),
      )
    )
      return;
    discardDraft();
    navigation.dispatch(StackActions.popTo('Booking', { bookingId }));
  });

  function footer(): ReactNode {
    if (!can('submitReport')) return <Notice text={t('inspection.closed')} />;
    if (missing.length > 0)
      return <Notice tone="defect" text={t('inspection.missing', { count: missing.length })} />;
    return (
      <>
        <ErrorNotice error={error} />
        <Button label={t('inspection.opinion.submit')} onPress={submit} />
      </>
    );
  }

  return (
    <Screen title={t('inspection.opinion.title')} subtitle={carName(booking)} footer={footer()}>
      <Text variant="title">{t('inspection.opinion.lead', { name: booking.buyer.firstName })}</Text>
      <Tally counts={tallyOf(t, answers)} />
      <Field label={t('inspection.opinion.label')} error={opinionError}>
        <View role="radiogroup" aria-label={t('inspection.opinion.label')}>
          <Rows>
            {OPINIONS.map((option) => (
              <Choice
                key={option}
                label={t(`inspection.opinions.${option}`)}
                detail={t(`inspection.opinion.${option}`)}
                checked={field.value === option}
                onPress={() => field.onChange(option)}
              />
            ))}
          </Rows>
        </View>
      </Field>
      <FormField
        control={control}
        name="summary"
        label={t('inspection.opinion.summary')}
        hint={t('inspection.opinion.summaryHint', { min: LIMITS.summary.min })}
        multiline
      />
      {booking.questions.length > 0 && (
        <Section title={t('report.questions')}>
          {booking.questions.map((question, at) => (
            <FormField
              key={at}
              control={control}
              name={`replies.${at}`}
              label={question}
              multiline
            />
          ))}
        </Section>
      )}
    </Screen>
  );
});
