import { plural, t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useDialog } from '../../components/dialog/useDialog';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../i18n/lists';
import type { ReceiptPhotos } from './useReceiptPhotos';

const formatPhotoName = (index: number) =>
  t`Photo ${{ photoNumber: index + 1 }}`;

export function ReceiptPhotoStrip({
  photos,
  retakeIndex,
  isRecognizing,
  selectRetake,
  removePhoto,
}: ReceiptPhotos) {
  const dialog = useDialog();
  const scrollViewRef = useRef<ScrollView>(null);

  async function editPhoto(lines: readonly string[], index: number) {
    const lastLine = lines.at(-1) ?? '';
    const choice = await dialog.choose({
      title: formatPhotoName(index),
      message: plural(
        { lineCount: lines.length },
        {
          one: `# line, ending with “${lastLine}”.`,
          other: `# lines, ending with “${lastLine}”.`,
        },
      ),
      cancelLabel: t({ message: 'Keep it', context: 'a photo' }),
      actions: [
        { value: 'retake', label: t`Retake` },
        { value: 'remove', label: t`Remove` },
      ],
    });
    if (choice === 'remove') removePhoto(index);
    else selectRetake(choice === 'retake' ? index : null);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      contentContainerClassName="grow justify-center gap-2"
    >
      {photos.map((lines, index) => (
        <Touchable
          key={index}
          aria-label={joinLabels([
            formatPhotoName(index),
            plural(
              { lineCount: lines.length },
              { one: '# line', other: '# lines' },
            ),
          ])}
          accessibilityHint={t`Retake or remove`}
          disabled={isRecognizing}
          onPress={() => void editPhoto(lines, index)}
          className={clsx(
            'flex-row items-center gap-1.5 rounded-field border bg-on-hero/15 px-3',
            index === retakeIndex ? 'border-hero-accent' : 'border-transparent',
          )}
        >
          <Icon icon={ReceiptText} color="onHero" size={16} />
          <Text variant="label" color="onHero">
            {formatPhotoName(index)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
