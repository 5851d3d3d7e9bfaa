import { forgetExpiredSignIns } from '../features/auth/tidy';
import { forgetExpiredCardLinks } from '../features/funding/tidy';
import { sendCardRefunds } from '../features/payments/send-refunds';
import { workOnAccounts } from '../features/upkeep/work-on-accounts';
import type { Job } from '../jobs/job';
import { deliverMail } from '../mail/deliver';
import { forgetOldRates } from '../security/rate-limits';

export const jobs: Job[] = [
  { name: 'accounts', everySeconds: 5, run: workOnAccounts },
  { name: 'card_refunds', everySeconds: 30, run: sendCardRefunds },
  { name: 'mail', everySeconds: 1, run: deliverMail },
  {
    name: 'tidying',
    everySeconds: 600,
    async run(ctx) {
      await forgetOldRates(ctx);
      await forgetExpiredSignIns(ctx);
      await forgetExpiredCardLinks(ctx);
    },
  },
];
