import {
  Header,
  ListCard,
  Screen,
  ScreenScrollView,
  SectionTitle,
} from '../../components/ui';
import {WebPageRow} from '../../components/WebPageRow';
import {Footnote} from './Footnote';
import {HelpTopic} from './HelpTopic';
import {HELP_TOPICS} from './helpTopics';

export function HelpScreen({navigation}) {
  return (
    <Screen>
      <Header title="Help and terms" onBack={navigation.goBack} />
      <ScreenScrollView>
        <SectionTitle title="Common questions" />
        <ListCard>
          {HELP_TOPICS.map(topic => (
            <HelpTopic key={topic.question} {...topic} />
          ))}
        </ListCard>
        <ListCard>
          <WebPageRow
            icon="mail-outline"
            title="Contact support"
            path="/support"
          />
          <WebPageRow
            icon="document-text-outline"
            title="Terms of Use"
            path="/terms"
          />
          <WebPageRow
            icon="shield-checkmark-outline"
            title="Privacy Policy"
            path="/privacy"
          />
          <WebPageRow
            icon="gift-outline"
            title="Official draw rules"
            path="/draw-rules"
          />
        </ListCard>
        <Footnote>
          City list from GeoNames (CC BY 4.0). Illustrations from Fluent Emoji
          by Microsoft (MIT).
        </Footnote>
      </ScreenScrollView>
    </Screen>
  );
}
