import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Glyph } from "../../../components/Glyph";
import { GlyphButton } from "../../../components/GlyphButton";
import { Row } from "../../../components/Row";
import { Tap } from "../../../components/Tap";
import type { Shop } from "../../../domain/shop/listShops";
import { hostOf } from "../../../domain/shop/searchUrl";
import { useColors } from "../../../theme/useColors";

interface Props {
  shop: Shop;
  isPinned: boolean;
  disabled: boolean;
  onSearch(): unknown;
  onHome(): unknown;
}

export function ShopRow({ shop, isPinned, disabled, onSearch, onHome }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center border-t pl-4 pr-1" style={{ borderColor: colors.line }}>
      <Tap
        role="link"
        label={t("shop.searchAt", { name: shop.name })}
        disabled={disabled}
        onPress={onSearch}
        className="flex-1 pr-2"
      >
        <Row
          title={shop.name}
          hint={`${t(`shop.kind.${shop.kind}`)} · ${hostOf(shop)}`}
          before={isPinned && <Glyph name="pin" size={18} color={colors.orchid} />}
          after={<Glyph name="open-in-new" color={colors.teal} />}
        />
      </Tap>
      <GlyphButton
        icon="home-outline"
        color={colors.quiet}
        label={t("shop.homeOf", { name: shop.name })}
        disabled={disabled}
        onPress={onHome}
      />
    </View>
  );
}
