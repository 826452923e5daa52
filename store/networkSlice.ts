import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

export const networkSlice = createSlice({
	name: "network",
	initialState: { isOnline: true },
	reducers: { statusChanged: (_, { payload: isOnline }: PayloadAction<boolean>) => ({ isOnline }) },
})
