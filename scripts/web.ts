import { serve } from "../server/serve";
import { buildIfNeeded, WEB_ROOT } from "./build";

buildIfNeeded();
void serve(WEB_ROOT);
