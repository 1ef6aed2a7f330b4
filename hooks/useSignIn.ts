import { PROVIDERS } from "../domain/model/profile";
import type { Provider } from "../domain/model/profile";
import { signIn } from "../redux/account";
import { useAppDispatch } from "./useAppDispatch";
import { useServices } from "./useServices";

export function useSignIn(): { isSetUp: boolean; onSignIn(provider: Provider): Promise<void> } {
  const dispatch = useAppDispatch();
  const { identity } = useServices();
  return {
    isSetUp: PROVIDERS.some(provider => identity.isConfigured(provider)),
    onSignIn: provider => dispatch(signIn(provider)),
  };
}
