import type { AiResult } from "../../domain/api/aiResult";
import { message } from "../../domain/message";
import type { Jpeg } from "../../platform/images/types";
import { profileChanged } from "../slices/profile";
import { runMoved } from "../slices/run";
import type { AppThunk } from "../store";

/** The model's opinion, or null wherever the device's result is to be kept. */
export function askAi(photo: Jpeg, signal: AbortSignal): AppThunk<Promise<AiResult | null>> {
  return async (dispatch, getState, { backend, images, network, work, toast }) => {
    if (!getState().profile?.allowAi || network.isOffline()) {
      return null;
    }
    const provider = await backend.ai.provider(signal);
    if (!provider || signal.aborted) {
      return null;
    }
    if (!getState().profile?.aiConsent) {
      const agreed = await new Promise<boolean>(answer => {
        work.analysis!.answer = answer;
        dispatch(runMoved({ stage: "consent", provider }));
      });
      if (!agreed || signal.aborted) {
        return null;
      }
    }
    dispatch(runMoved({ stage: "askingAi" }));
    try {
      return await backend.ai.analyze(await images.readBase64(photo), signal);
    } catch {
      if (!signal.aborted) {
        toast(message("account.ai.failed"), "error");
      }
      return null;
    }
  };
}

/** Switching the toggle on counts as agreeing, and declining switches it off. Null decides nothing. */
export function allowAi(agreed: boolean | null): AppThunk {
  return (dispatch, _getState, { work }) => {
    if (agreed !== null) {
      dispatch(profileChanged({ allowAi: agreed, aiConsent: agreed }));
    }
    work.analysis?.answer?.(agreed === true);
  };
}
