import type { ConfigPlugin } from 'expo/config-plugins';
import { withApplicationXml, withResource } from './androidResource';
import { readOfficeCa } from './officeCa';

const trustFor = (host: string): string => `
  <domain-config>
    <domain includeSubdomains="false">${host}</domain>
    <trust-anchors>
      <certificates src="@raw/office_ca" />
      <certificates src="system" />
    </trust-anchors>
  </domain-config>`;

const rules = (officeHost?: string): string => `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>${officeHost ? trustFor(officeHost) : ''}
</network-security-config>
`;

/** Nothing leaves an Android phone unencrypted, and an office's own CA counts for its server alone. */
export const withNetworkRules: ConfigPlugin = (config) => {
  const office = readOfficeCa(process.env);
  return withApplicationXml(
    office ? withResource(config, { path: 'raw/office_ca.pem', text: office.pem }) : config,
    {
      attribute: 'android:networkSecurityConfig',
      name: 'network_security_config',
      text: rules(office?.host),
    },
  );
};
