import { useState, type ReactNode } from 'react';

import { Button, LinkRow, Row, Text } from '@/components/ui';
import { readableOn } from '@/island/view/tones';
import type { Look } from '@/stores/look';

import { ColourDialog } from './ColourDialog';
import { COLOUR_PARTS, type ColourPart } from './colourParts';
import { Dot } from './Swatches';

interface ColourRowsProps {
  look: Look;
  onChange(change: Partial<Look>): void;
}

export function ColourRows({ look, onChange }: ColourRowsProps): ReactNode {
  const [open, setOpen] = useState<ColourPart | null>(null);
  const readable = readableOn(look.fgColor, look.bgColor);
  return (
    <>
      {COLOUR_PARTS.map((part) => {
        const hex = look[part.field].toUpperCase();
        return (
          <LinkRow
            key={part.field}
            title={part.name}
            label={`${part.name} colour, ${hex}`}
            trailing={
              <>
                <Text variant="mono" tone="muted">
                  {hex}
                </Text>
                <Dot colour={hex} size={28} />
              </>
            }
            onPress={() => setOpen(part)}
          />
        );
      })}
      {readable !== look.fgColor.toLowerCase() && (
        <Row
          tone="caution"
          title="Hard to read"
          subtitle="The text is too close to the background"
          trailing={
            <Button
              small
              kind="secondary"
              label="Fix the text colour"
              text="Fix"
              onPress={() => onChange({ fgColor: readable })}
            />
          }
        />
      )}
      {open && (
        <ColourDialog
          part={open}
          look={look}
          onClose={() => setOpen(null)}
          onChoose={(colour) => {
            onChange({ [open.field]: colour });
            setOpen(null);
          }}
        />
      )}
    </>
  );
}
