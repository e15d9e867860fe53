import {
  eligibleSchema,
  emptyReplySchema,
  idSchema,
  reportReplySchema,
  reportScopeSchema,
  XLSX_TYPE,
} from '@cbhi/domain';
import * as z from 'zod';
import { reportWorkbook } from '../exporting';
import type { Feature } from '../http/feature';
import { readReport, saveEligible } from '../reports';

const config = { access: 'supervisor' } as const;

export const reportRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/report',
    {
      config,
      schema: {
        summary: 'The report for a period, an Ethiopian month or a range of days',
        querystring: reportScopeSchema,
        response: { 200: reportReplySchema },
      },
    },
    ({ caller, query }) => readReport(db, caller.schemeId, query, now()),
  );

  app.get(
    '/report.xlsx',
    { config, schema: { summary: 'The report as a workbook', querystring: reportScopeSchema } },
    async ({ caller, query }, reply) => {
      const report = await readReport(db, caller.schemeId, query, now());
      return reply.type(XLSX_TYPE).send(await reportWorkbook(report, now()));
    },
  );

  app.put(
    '/periods/:id/eligible',
    {
      config,
      schema: {
        summary: "Enter kebeles' eligible households",
        params: z.object({ id: idSchema }),
        body: eligibleSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, params, body }) => {
      await saveEligible(db, caller, params.id, body.kebeles);
      return {};
    },
  );
};
