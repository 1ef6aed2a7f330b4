#!/usr/bin/env node
import { join } from "node:path";
import { serve } from "./serve";

// The build puts this file and the browser app side by side in dist/.
void serve(join(__dirname, "web"));
