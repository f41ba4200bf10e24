import {ActionSheet} from '../../components/ui';

/** Reorders or removes the image at `index`; closed while `index` is null. */
export function ImageMenu({images, index, onChange, onClose}) {
  const otherImages = images.filter((_, otherIndex) => otherIndex !== index);

  function moveImage(newIndex) {
    onChange([
      ...otherImages.slice(0, newIndex),
      images[index],
      ...otherImages.slice(newIndex),
    ]);
  }

  return (
    <ActionSheet
      isVisible={index !== null}
      title={`Image ${index + 1} of ${images.length}`}
      onClose={onClose}
      actions={[
        index > 0 && {
          title: 'Make it the cover',
          icon: 'star-outline',
          onPress: () => moveImage(0),
        },
        index > 1 && {
          title: 'Move earlier',
          icon: 'arrow-back-outline',
          onPress: () => moveImage(index - 1),
        },
        index < images.length - 1 && {
          title: 'Move later',
          icon: 'arrow-forward-outline',
          onPress: () => moveImage(index + 1),
        },
        {
          title: 'Remove',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => onChange(otherImages),
        },
      ]}
    />
  );
}
