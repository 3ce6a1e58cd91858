import { useScope } from '@/hooks/use-scope';
import { signInWithCode } from '@/services/firebase/auth';
import { useSignInRequest } from '@/store/use-sign-in-request';
import { YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { Intro } from '../ui/intro';
import { SegmentedControl } from '../ui/segmented-control';
import { EmailForm } from './email-form';
import { PasswordForm } from './password-form';

const INTROS = {
  signIn: { title: 'Welcome back', message: 'Sign in to save places, follow locals and add your own.' },
  signUp: { title: 'Join Backlane', message: 'Your email stays private. You choose a handle next.' },
  sendLink: { title: 'Skip the password', message: 'We email you a link that signs you in, or creates your account.' },
  resetPassword: { title: 'Forgot your password?', message: 'We email you a link to choose a new one.' },
  openLink: { title: 'Finish signing in', message: 'Confirm the address that this link was sent to.' },
};
type Mode = keyof typeof INTROS;

function rememberLinkEmail(linkEmail: string): void {
  useSignInRequest.setState({ linkEmail });
}

/** `linkCode` is the one-time code of the sign-in link that opened the screen. */
export function CredentialsStep({ linkCode }: { linkCode: string | undefined }): ReactNode {
  const { firebase, mailer } = useScope().services;
  const linkEmail = useSignInRequest((state) => state.linkEmail);
  const [mode, setMode] = useState<Mode>(linkCode ? 'openLink' : 'signIn');
  const [email, setEmail] = useState(linkEmail ?? '');
  const emailProps = { initialEmail: email, onChangeEmail: setEmail };

  async function sendLink(address: string): Promise<string> {
    await mailer.sendSignInLink(address);
    rememberLinkEmail(address);
    return `We sent a link to ${address}. Open it to sign in.`;
  }

  async function sendPasswordReset(address: string): Promise<string> {
    await mailer.sendPasswordReset(address);
    return `If ${address} has an account, a link is on its way.`;
  }

  if (mode === 'signIn' || mode === 'signUp') {
    return (
      <>
        <Intro {...INTROS[mode]} />
        <SegmentedControl
          labels={{ signIn: 'I have an account', signUp: 'I’m new here' }}
          value={mode}
          onChange={setMode}
        />
        <PasswordForm key={mode} isSignUp={mode === 'signUp'} {...emailProps} />
        <YStack gap="$xs">
          <Button variant="secondary" icon="mail" label="Email me a link" onPress={() => setMode('sendLink')} />
          {mode === 'signIn' && (
            <Button variant="plain" label="Forgot password?" onPress={() => setMode('resetPassword')} />
          )}
        </YStack>
      </>
    );
  }
  return (
    <>
      <Intro {...INTROS[mode]} />
      {mode === 'sendLink' && <EmailForm submitLabel="Send link" onSubmit={sendLink} {...emailProps} />}
      {mode === 'resetPassword' && (
        <EmailForm submitLabel="Send reset link" onSubmit={sendPasswordReset} {...emailProps} />
      )}
      {mode === 'openLink' && linkCode && (
        <>
          <EmailForm
            submitLabel="Sign in"
            submitsOnMount={linkEmail !== null}
            onSubmit={(address) => signInWithCode(firebase, address, linkCode)}
            {...emailProps}
          />
          <Button variant="secondary" label="Ask for a new link" onPress={() => setMode('sendLink')} />
        </>
      )}
      <Button variant="plain" label="Sign in with a password" onPress={() => setMode('signIn')} />
    </>
  );
}
