import { clsx } from 'clsx';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useDialog } from '../../components/dialog/useDialog';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../i18n/numbers';
import type { ReceiptPhotos } from './useReceiptPhotos';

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
    const choice = await dialog.choose({
      title: `Photo ${index + 1}`,
      message: `${formatCount(lines.length, 'line')}, ending with “${lines.at(-1)}”.`,
      cancelLabel: 'Keep it',
      actions: [
        { value: 'retake', label: 'Retake' },
        { value: 'remove', label: 'Remove' },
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
          aria-label={`Photo ${index + 1}, ${formatCount(lines.length, 'line')}`}
          accessibilityHint="Retake or remove"
          disabled={isRecognizing}
          onPress={() => void editPhoto(lines, index)}
          className={clsx(
            'flex-row items-center gap-1.5 rounded-field border bg-on-hero/15 px-3',
            index === retakeIndex ? 'border-hero-accent' : 'border-transparent',
          )}
        >
          <Icon icon={ReceiptText} color="onHero" size={16} />
          <Text variant="label" color="onHero">
            Photo {index + 1}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
