import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useGranting } from '@/components/permissions/useGranting';
import { Button, Card, ChoiceRow, Row, Section } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';

import { PlaceForm } from './PlaceForm';
import { placeInWords } from './wording';

export function PlaceSection(): ReactNode {
  const { stores } = useRuntime();
  const { locationSource, manualPlace } = useStore(stores.weatherSettings);
  const lastFix = useStore(stores.weatherCache, ({ devicePlace }) => devicePlace);
  const { grant, granted } = useGranting();
  const allowed = granted.location;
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
                onPress={() => grant('location')}
              />
            }
          />
        </Card>
      )}
      <PlaceForm hidden={followsDevice && position !== null} />
    </Section>
  );
}
