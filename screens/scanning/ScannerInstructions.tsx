import type { MessageDescriptor } from '@lingui/core';
import { ScrollView } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';

export type InstructionMessages = Record<'text' | 'title', MessageDescriptor>;

export type Instructions = { title: string; text: string; isError?: boolean };

/** Scrolls at large text sizes, so that the camera and the controls stay visible. */
export function ScannerInstructions({ title, text, isError }: Instructions) {
  useAnnouncement(`${title}. ${text}`);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-32 grow-0"
      tabIndex={0}
      contentContainerClassName="gap-1 px-gutter"
    >
      <Text
        role={isError ? 'alert' : undefined}
        variant="bodyStrong"
        color={isError ? 'heroAccent' : 'onHero'}
        className="text-center"
      >
        {title}
      </Text>
      <Text variant="caption" color="onHeroMuted" className="text-center">
        {text}
      </Text>
    </ScrollView>
  );
}
