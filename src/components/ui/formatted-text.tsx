import { View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { FONT_FAMILIES } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useTextStyle } from '@/hooks/common/use-text-style';
import { useAppearance } from '@/providers/appearance-provider';

import { Text } from './text';

// The `zero` preset leaves out images, HTML and the typographer, which would turn "(c)" into a copyright sign.
const TEXT_RULE_NAMES = ['list', 'heading', 'emphasis', 'escape', 'newline'];
const parser = MarkdownIt('zero').enable([...TEXT_RULE_NAMES, 'link']);
const parserWithoutLinks = MarkdownIt('zero').enable(TEXT_RULE_NAMES);

/** A line that starts "4." is a legal paragraph label. Parsed as a list, it would be renumbered. */
function escapeNumberedLines(markdown: string): string {
  return markdown.replace(/^( *\d+)([.)] )/gm, '$1\\$2');
}

const renderHeading: RenderRules['heading2'] = (node) => (
  <Text key={node.key} variant="heading" role="heading" className="mb-2 mt-2">
    {node.children.flatMap((group) => group.children.map((child) => child.content)).join('')}
  </Text>
);

const RULES: RenderRules = { heading1: renderHeading, heading2: renderHeading, heading3: renderHeading };

/** Renders Markdown: paragraphs, headings, bullets, bold, and https, tel and mailto links. It requests no image. */
export function FormattedText({ markdown, hasLinks = true }: { markdown: string; hasLinks?: boolean }) {
  const { colors } = useAppearance();
  const { style: bodyStyle } = useTextStyle({});
  const openUrl = useOpenUrl();
  const styles = {
    body: { ...bodyStyle, lineHeight: bodyStyle.fontSize * 1.5 },
    paragraph: { marginTop: 0, marginBottom: 12 },
    bullet_list: { marginBottom: 6 },
    list_item: { marginBottom: 6 },
    bullet_list_icon: { marginLeft: 4, marginRight: 10, color: colors.brand },
    strong: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    link: { color: colors.brand },
  } as const;
  return (
    <View className="-mb-3">
      <Markdown
        markdownit={hasLinks ? parser : parserWithoutLinks}
        rules={RULES}
        style={styles}
        onLinkPress={(url) => {
          openUrl(url);
          // True would make the library open the link too, whatever its scheme.
          return false;
        }}
      >
        {escapeNumberedLines(markdown)}
      </Markdown>
    </View>
  );
}
