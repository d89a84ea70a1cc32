import "@expo/metro-runtime";
// A background task starts with no screen, so it is defined at load.
import "@/core/background";
import "expo-router/entry";
