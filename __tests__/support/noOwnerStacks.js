// In development React records a call stack for each element, until it has counted 10,000 in a second. That is a
// good part of the time here, so the count is held at its limit.
import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as internals } from "react";

Object.defineProperty(internals, "recentlyCreatedOwnerStacks", { get: () => 10_000, set() {} });
