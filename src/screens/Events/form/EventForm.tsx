import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type {PropsWithChildren} from 'react';
import {FormProvider, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormError} from '../../../components/forms/FormError';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import type {EventValues} from '../../../navigation/types';
import {AccessCard} from './AccessCard';
import {CoverEditor} from './CoverEditor';
import {DetailCards} from './DetailCards';
import {ThemePicker} from './ThemePicker';

interface EventFormProps {
  title: string;
  form: UseFormReturn<EventValues>;
  /** Absent while the event is being created. */
  savedEvent?: Schemas['Event'];
  /** The host's own name, which "Hosted by" defaults to. A co-host's phone does not have it. */
  hostName?: string;
}

/** The screen that Create and Edit share. Its children are the submit buttons. */
export function EventForm({
  title,
  form,
  savedEvent,
  hostName,
  children,
}: PropsWithChildren<EventFormProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const previewAction = {
    icon: Eye,
    label: t('events.form.preview'),
    onPress: () =>
      navigation.navigate('EventPreview', {
        values: form.getValues(),
        subEvents: savedEvent?.subEvents,
        hostName,
      }),
  };

  const footer = (
    <>
      <OfflineNotice />
      <FormError control={form.control} />
      {children}
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={title} backIcon="close" actions={[previewAction]} />}
        footer={footer}>
        <ScrollContent>
          <CoverEditor />
          <ThemePicker />
          <DetailCards savedEvent={savedEvent} hostName={hostName} />
          <AccessCard />
        </ScrollContent>
        <DiscardGuard control={form.control} />
      </Screen>
    </FormProvider>
  );
}
