export { KeptScreen as default } from "@/components/files/kept-screen";
