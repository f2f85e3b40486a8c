import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button, Card, ChoiceRow, Row, Section, useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';

import { PlaceForm } from './PlaceForm';
import { placeInWords } from './wording';

export function PlaceSection(): ReactNode {
  const { phone, facts, stores } = useRuntime();
  const { locationSource, manualPlace } = useStore(stores.weatherSettings);
  const allowed = useStore(facts.access, ({ granted }) => granted.location);
  const lastFix = useStore(stores.weatherCache, ({ devicePlace }) => devicePlace);
  const attempt = useAttempt();
  const followsDevice = locationSource === 'device';
  const position = allowed ? lastFix : null;
  const whyNoPosition = allowed ? 'No position yet' : 'Needs location access';

  return (
    <Section title="Location">
      <Card divided role="radiogroup" aria-label="Location">
        <ChoiceRow
          icon="navigate"
          title="Device location"
          subtitle={position ? `Near ${placeInWords(position)}` : whyNoPosition}
          chosen={followsDevice}
          onPress={() => stores.weatherSettings.setState({ locationSource: 'device' })}
        />
        <ChoiceRow
          icon="location"
          title="Manual location"
          subtitle={manualPlace ? placeInWords(manualPlace) : 'Enter a latitude and longitude'}
          chosen={!followsDevice}
          onPress={() => stores.weatherSettings.setState({ locationSource: 'manual' })}
        />
      </Card>
      {followsDevice && !allowed && (
        <Card>
          <Row
            tone="danger"
            title="Location access is off"
            subtitle={
              manualPlace ? 'The place below is used instead' : 'Grant it, or enter a place below'
            }
            trailing={
              <Button
                small
                label="Grant location access"
                text="Grant"
                onPress={() =>
                  attempt(phone.permissions.request('location'), 'Couldn’t ask for location access')
                }
              />
            }
          />
        </Card>
      )}
      <PlaceForm hidden={followsDevice && position !== null} />
    </Section>
  );
}
