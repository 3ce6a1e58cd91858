import { type Auth, sendPasswordResetEmail, sendSignInLinkToEmail } from 'firebase/auth';
import type { Mailer } from '../contracts/services';
import { hasFailureCode } from '../failure';

/** `applicationId` is the iOS bundle identifier and the Android package that the links open. */
export function createFirebaseMailer(auth: Auth, linkOrigin: string, applicationId: string): Mailer {
  return {
    sendSignInLink: (email) =>
      sendSignInLinkToEmail(auth, email, {
        url: `${linkOrigin}/sign-in`,
        handleCodeInApp: true,
        iOS: { bundleId: applicationId },
        android: { packageName: applicationId },
      }),
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (!hasFailureCode(error, 'wrong_credentials')) throw error;
      }
    },
  };
}
