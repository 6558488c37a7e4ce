import CodeForm from './components/CodeForm';
import ContactForm from './components/ContactForm';
import {useSignIn} from './useSignIn';

export default function SignInScreen() {
  const {sent, lastContact, askForCode, sendNewCode, changeContact, finish} =
    useSignIn();
  return sent ? (
    <CodeForm
      {...sent}
      onResend={() => sendNewCode(sent.contact)}
      onSignedIn={token => finish(token, sent.contact)}
      onChangeContact={changeContact}
    />
  ) : (
    <ContactForm contact={lastContact} onSubmit={askForCode} />
  );
}
