import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {BlockSheet} from '../../components/community/BlockSheet';
import {ReportSheet} from '../../components/community/ReportSheet';
import {ActionSheet, ConfirmSheet, IconButton} from '../../components/ui';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {useDeleteReview} from '../../hooks/useReviews';

export function ReviewMenu({review, isOwn, style}) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const deleteReview = useDeleteReview({onSuccess: closeSheet});
  const {author, organizerId} = review;

  const ownActions = [
    {
      title: 'Edit review',
      icon: 'create-outline',
      onPress: () => navigation.navigate('WriteReview', {organizerId, review}),
    },
    {
      title: 'Delete review',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setSheetName('delete'),
    },
  ];
  const readerActions = [
    {
      title: 'Report review',
      icon: 'flag-outline',
      onPress: () => requireSignIn(() => setSheetName('report')),
    },
    author && {
      title: `Block ${author.displayName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => requireSignIn(() => setSheetName('block')),
    },
  ];
  const authorName = author?.displayName ?? 'a former member';

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${isOwn ? 'your review' : `the review by ${authorName}`}`}
        variant="plain"
        onPress={() => setSheetName('menu')}
        style={style}
      />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={isOwn ? 'Your review' : 'Review'}
        actions={isOwn ? ownActions : readerActions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={sheetName === 'delete'}
        title="Delete your review?"
        message="Your rating and text are removed for good."
        confirmLabel="Delete"
        isDestructive
        isPending={deleteReview.isPending}
        onConfirm={() => deleteReview.mutate(review.id)}
        onClose={closeSheet}
      />
      <ReportSheet
        isVisible={sheetName === 'report'}
        target={{type: 'review', id: review.id}}
        onClose={closeSheet}
      />
      {author && (
        <BlockSheet
          isVisible={sheetName === 'block'}
          user={author}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
