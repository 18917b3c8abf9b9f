import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, PressableScale, Row } from '@/components/ui';
import { appConfig } from '@/config';
import { openWebPage } from '@/services/openWebPage';

/** The Terms and Privacy links, which open in the in-app browser. */
export function LegalLinks(): ReactElement {
  return (
    <Row justify="center">
      <LegalLink label="Terms" url={appConfig.termsUrl} />
      <AppText variant="footnote" color="secondaryText" aria-hidden>
        ·
      </AppText>
      <LegalLink label="Privacy" url={appConfig.privacyUrl} />
    </Row>
  );
}

function LegalLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <TouchTarget accessibilityRole="link" onPress={() => openWebPage(url)}>
      <AppText variant="footnote" color="secondaryText" style={{ textDecorationLine: 'underline' }}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const TouchTarget = styled(PressableScale)`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
`;
