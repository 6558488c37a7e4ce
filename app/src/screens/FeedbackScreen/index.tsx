import {mdiCheck} from '@mdi/js';
import {feedbackCategories} from '@navmap/core';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';

import Announced from '@/components/Announced';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import FormField from '@/components/FormField';
import Page from '@/components/Page';
import SecondTapShield from '@/components/SecondTapShield';
import SpokenNotice from '@/components/SpokenNotice';
import Words from '@/components/Words';
import type {ScreenProps} from '@/navigation/screens';

import ChoiceField from './components/ChoiceField';
import UnsentMessages from './components/UnsentMessages';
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
  const {place, spot} = route.params ?? {};
  const {control, send, submit, otherDrafts} = useFeedbackForm({place, spot});
  const subjectName = spot ? 'This spot, with its position' : place?.name;
  if (send.isSuccess) {
    return (
      <Page
        key="sent"
        title="Feedback"
        footer={
          <>
            <Button title="Done" onPress={navigation.goBack} />
            <SecondTapShield />
          </>
        }>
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
      {!subjectName && otherDrafts.length > 0 && (
        <UnsentMessages drafts={otherDrafts} />
      )}
      <View className="gap-6 px-5 pt-2">
        {/* First, so that she sends no position without having met it. */}
        {subjectName && (
          <Controller
            control={control}
            name="leavesPlaceOut"
            render={({field}) => (
              <ChoiceField
                label="Place"
                options={[
                  {title: subjectName, value: false},
                  {title: 'No particular place', value: true},
                ]}
                chosen={field.value ?? false}
                onChange={field.onChange}
              />
            )}
          />
        )}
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
            What you write stays on this phone until you send it or sign out.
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
              chosen={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
    </Page>
  );
}
