import manifest from '../../package.json' with { type: 'json' };
import type { Resource } from './resources';

const identifier = {
  name: 'identifier',
  type: 'token',
  documentation: 'A household, temporary or card number.',
};

export function capabilityStatement(base: string, date: string): Resource {
  return {
    resourceType: 'CapabilityStatement',
    status: 'active',
    date,
    kind: 'instance',
    software: { name: 'CBHI Enrollment', version: manifest.version },
    implementation: { description: 'Whether a person is covered on a day', url: base },
    fhirVersion: '4.0.1',
    format: ['json'],
    rest: [
      {
        mode: 'server',
        security: { description: "A bearer key for one woreda, made by the server's operator." },
        resource: [
          {
            type: 'Patient',
            interaction: [{ code: 'read' }, { code: 'search-type' }],
            searchParam: [identifier],
          },
          {
            type: 'Coverage',
            documentation: 'Only people who are covered on the day have a Coverage.',
            interaction: [{ code: 'search-type' }],
            searchInclude: ['Coverage:beneficiary'],
            searchParam: [
              identifier,
              { name: 'beneficiary', type: 'reference' },
              { name: 'patient', type: 'reference' },
              {
                name: 'date',
                type: 'date',
                documentation: 'One Gregorian day. By default, today.',
              },
            ],
          },
        ],
      },
    ],
  };
}
