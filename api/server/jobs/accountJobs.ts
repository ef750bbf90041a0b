import type { CodeRequest } from '@shotline/core/members/authSchemas';
import { resolveCodeRequest } from '../services/accounts/codeSignIn.ts';
import { deliverCode, type CodeDelivery } from '../services/accounts/oneTimeCodes.ts';
import { publishMemberChange } from '../services/dives/diveMaintenance.ts';
import type { JobHandlers } from './types.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      resolve_code_request: CodeRequest;
      deliver_code: CodeDelivery;
      publish_member_change: { userId: string };
    }
  }
}

export const accountJobs = {
  resolve_code_request: resolveCodeRequest,

  deliver_code: (context, delivery) =>
    deliverCode(context, delivery).catch((error: Error) => {
      // The job runner logs and stores the message, and an SMTP refusal quotes the recipient's address.
      throw new Error(error.message.replace(/\S+@\S+/g, '[address]'));
    }),

  publish_member_change: ({ database, realtime }, { userId }) =>
    database.runTransaction((transaction) => publishMemberChange(transaction, realtime, userId)),
} satisfies Partial<JobHandlers>;
