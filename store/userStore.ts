import { configureStore } from "@reduxjs/toolkit"
import { activeClassSlice } from "./activeClassSlice"
import { draftsSlice } from "./draftsSlice"
import { networkSlice } from "./networkSlice"
import { uploadQueueSlice } from "./uploadQueue/slice"

/** Each sign-in gets its own store, so no state can pass from one user to the next. */
export function createUserStore() {
	return configureStore({
		reducer: {
			activeClass: activeClassSlice.reducer,
			drafts: draftsSlice.reducer,
			network: networkSlice.reducer,
			uploadQueue: uploadQueueSlice.reducer,
		},
	})
}

export type UserStore = ReturnType<typeof createUserStore>
export type UserState = ReturnType<UserStore["getState"]>
