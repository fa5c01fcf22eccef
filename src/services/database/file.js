import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const FILE_NAME = "journal.db";

const open = (name) => openDatabaseAsync(name, { useNewConnection: true });

export const openFile = () => open(FILE_NAME);

export const openMemory = () => open(":memory:");

export const deleteFile = () => deleteDatabaseAsync(FILE_NAME);
