import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/theme';
import { TOOL_TILES, type ToolName } from '@/constants/tool-tiles';
import { useProfile } from '@/hooks/account/use-profile';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useMemberships } from '@/hooks/members/use-memberships';
import { listTools } from '@/lib/list-tools';
import { useAppearance } from '@/providers/appearance-provider';

/** The width that holds the longest tool name at the default text size. */
const MIN_TILE_WIDTH = 160;

export function ToolGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { textScale, systemFontScale } = useAppearance();
  const memberRoles = useMemberships().data?.items.map(({ role }) => role) ?? [];
  const tools = listTools(useProfile(), memberRoles);

  function openTool(tool: ToolName) {
    const tile = TOOL_TILES[tool];
    if ('tab' in tile) openTab(tile.tab);
    else navigation.navigate(tile.screen);
  }

  return (
    <Section title={t('home.tools')}>
      <View role="toolbar" aria-label={t('home.tools')} className="flex-row flex-wrap gap-2.5">
        {tools.map((tool) => (
          <Touchable
            key={tool}
            onPress={() => openTool(tool)}
            className="min-h-16 shrink grow flex-row items-center gap-2.5 rounded-card bg-surface py-3 pe-2 ps-3"
            style={[CARD_SHADOW, { flexBasis: MIN_TILE_WIDTH * textScale * systemFontScale - 10 }]}
          >
            <IconSquare icon={TOOL_TILES[tool].icon} tone={TOOL_TILES[tool].tone} />
            <Text variant="detail" weight="semibold" className="flex-1">
              {t(`home.tiles.${tool}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}
