import {mdiCheck} from '@mdi/js';
import {feedbackCategories} from '@navmap/core';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';

import Announced from '@/components/Announced';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import FormField from '@/components/FormField';
import Page from '@/components/Page';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';
import type {ScreenProps} from '@/navigation/screens';

import ChoiceField from './components/ChoiceField';
import {useFeedbackForm} from './useFeedbackForm';

const CATEGORY_NAMES = {
  bug: 'Bug',
  data_error: 'Data error',
  suggestion: 'Suggestion',
};
const SENT = 'Feedback sent';

export default function FeedbackScreen({
  navigation,
  route,
}: ScreenProps<'Feedback'>) {
  const {control, places, send, submit} = useFeedbackForm(
    route.params?.place ?? null,
  );
  if (send.isSuccess) {
    return (
      <Page
        key="sent"
        title="Feedback"
        footer={<Button title="Done" onPress={navigation.goBack} />}>
        <Announced text={SENT}>
          <EmptyState
            icon={mdiCheck}
            title={SENT}
            text="Thank you. It has reached the team."
          />
        </Announced>
      </Page>
    );
  }
  return (
    <Page
      title="Feedback"
      footer={
        <>
          {send.error && (
            <SpokenNotice kind="error" text={send.error.message} />
          )}
          <Button title="Send" busy={send.isPending} onPress={submit} />
        </>
      }>
      <View className="gap-6 px-5 pt-2">
        <View className="gap-2">
          <FormField
            control={control}
            name="text"
            label="Your message"
            multiline
            readOnly={send.isPending}
            textAlignVertical="top"
            className="min-h-32 py-3"
          />
          <Words variant="small" tone="muted">
            What you write stays on this phone until it is sent.
          </Words>
        </View>
        <Controller
          control={control}
          name="category"
          render={({field}) => (
            <ChoiceField
              label="Category"
              options={feedbackCategories.map(value => ({
                title: CATEGORY_NAMES[value],
                value,
              }))}
              isChosen={value => value === field.value}
              onChange={field.onChange}
            />
          )}
        />
        {places.length > 0 && (
          <Controller
            control={control}
            name="place"
            render={({field}) => (
              <ChoiceField
                label="Place"
                options={[...places, null].map(value => ({
                  title: value?.name ?? 'No particular place',
                  value,
                }))}
                isChosen={value => value?.id === field.value?.id}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </View>
    </Page>
  );
}
