import { addisDay, dateSchema, idSchema, RefusedError, type Covered } from '@cbhi/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { capabilityStatement } from '../fhir/capabilities';
import { lookUp, type Answer, type Question } from '../fhir/look-up';
import {
  coverageOf,
  notCoveredOutcome,
  patientOf,
  searchBundle,
  type Resource,
} from '../fhir/resources';
import { explain } from '../http/errors';
import type { Feature } from '../http/feature';

const config = { access: 'clinic' } as const;

const ISSUE_TYPES: Record<number, string> = {
  400: 'invalid',
  401: 'login',
  404: 'not-found',
  409: 'multiple-matches',
  429: 'throttled',
  503: 'transient',
};

const without = (prefix: RegExp) => z.string().overwrite((text) => text.replace(prefix, ''));
const number = without(/^[^|]*\|/).regex(/^\P{C}{1,80}$/u);
const person = without(/^(.*\/)?Patient\//).pipe(idSchema);

// Strict, because a parameter that was ignored could turn "not on that day" into "covered".
const _format = z.string().optional();
const patientSearch = z.strictObject({ identifier: number, _format });
const coverageSearch = z
  .strictObject({
    identifier: number.optional(),
    beneficiary: person.optional(),
    patient: person.optional(),
    date: without(/^eq/).pipe(dateSchema).optional(),
    _include: z.literal('Coverage:beneficiary').optional(),
    _format,
  })
  .refine(
    ({ identifier, beneficiary, patient }) =>
      [identifier, beneficiary, patient].filter(Boolean).length === 1,
    'Give one of identifier, beneficiary and patient.',
  );

/** Sent as text, since a resource has no place for `serverTime`. */
function send(reply: FastifyReply, resource: Resource): FastifyReply {
  return reply.type('application/fhir+json; charset=utf-8').send(JSON.stringify(resource));
}

function patientsIn(answer: Answer | undefined): Resource[] {
  return answer?.people.map(({ member }) => patientOf(member, answer)) ?? [];
}

export const fhirRoutes: Feature = (app, { db, now, publicUrl }) => {
  const baseOf = ({ protocol, host }: FastifyRequest): string =>
    `${publicUrl ?? `${protocol}://${host}`}/fhir`;
  const ask = (
    { clinic, clockDoubted }: FastifyRequest,
    question: Partial<Question>,
  ): Promise<Answer | undefined> => {
    if (clockDoubted && !question.day) throw new RefusedError('server_clock');
    return lookUp(db, clinic, { ...question, day: question.day ?? addisDay(now()) }, now());
  };

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, body } = explain(error);
    if (status >= 500) request.log.error({ err: error }, body.message);
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    const issue = [
      { severity: 'error', code: ISSUE_TYPES[status] ?? 'exception', diagnostics: body.message },
    ];
    return send(reply.code(status), { resourceType: 'OperationOutcome', issue });
  });

  app.get(
    '/fhir/metadata',
    { config: { access: 'public' }, schema: { summary: 'The FHIR CapabilityStatement' } },
    (request, reply) => send(reply, capabilityStatement(baseOf(request), addisDay(now()))),
  );

  app.get(
    '/fhir/Patient',
    { config, schema: { summary: "A household's members", querystring: patientSearch } },
    async (request, reply) => {
      const answer = await ask(request, { number: request.query.identifier });
      return send(reply, searchBundle(baseOf(request), { match: patientsIn(answer) }));
    },
  );

  app.get(
    '/fhir/Patient/:id',
    { config, schema: { summary: 'One member', params: z.object({ id: idSchema }) } },
    async (request, reply) => {
      const [patient] = patientsIn(await ask(request, { memberId: request.params.id }));
      if (!patient) throw new RefusedError('not_found');
      return send(reply, patient);
    },
  );

  app.get(
    '/fhir/Coverage',
    { config, schema: { summary: 'Who is covered on a day', querystring: coverageSearch } },
    async (request, reply) => {
      const { identifier, beneficiary, patient, date, _include } = request.query;
      const answer = await ask(request, {
        number: identifier,
        memberId: beneficiary ?? patient,
        day: date,
      });
      if (!answer) return send(reply, searchBundle(baseOf(request), {}));
      const covered = answer.people.filter(({ cover }) => cover.state === 'covered');
      return send(
        reply,
        searchBundle(baseOf(request), {
          match: covered.map(({ member, cover }) => coverageOf(member, cover as Covered, answer)),
          include: _include ? patientsIn({ ...answer, people: covered }) : [],
          outcome: [notCoveredOutcome(answer) ?? []].flat(),
        }),
      );
    },
  );
};
