import { regionOf } from "../domain/shop/regions";
import type { Shopper } from "../domain/shop/search";
import { selectPreferences } from "../redux/selectors";
import { useAppSelector } from "./useAppSelector";
import { useServices } from "./useServices";

export function useShopper(): Shopper {
  const { locale } = useServices();
  const { department, veganOnly } = useAppSelector(selectPreferences);
  const country = useAppSelector(state => state.shops.country);
  return { region: regionOf(country ?? locale.country()), department, veganOnly };
}
