import { readdirSync, statSync } from "node:fs";
import { startEngine } from "/tmp/wt/cutting/tools/browser/startEngine";
import { chromiumHost } from "/tmp/wt/cutting/tools/browser/chromiumHost";
(async()=>{
const files=process.argv.slice(2).flatMap(d=>statSync(d).isDirectory()?readdirSync(d).map(f=>d+"/"+f):[d]);
const {client,close}=await startEngine(chromiumHost); const media:any[]=[];
for(const f of files){client.grant(f,f); try{media.push({id:f,...await client.api.probeMedia(f)})}catch(e:any){console.log("no",f,e.message)}}
const t=performance.now(); const s=await client.api.surveyMedia("j",media,20); console.log("ms",performance.now()-t);
const d=(a:number[])=>a.map(v=>Math.min(9,Math.floor(v*10))).join("");
for(const m of media){const x=s[m.id]!; console.log(m.id.split("/").pop(),m.durationSec.toFixed(1),x.problem??"",x.moments.length,x.moments[0]?.t.toFixed(1),x.moments.at(-1)?.t.toFixed(1),"q",d(x.moments.map(a=>a.quality)),"x",x.moments.length==1?x.moments[0].x.toFixed(2)+","+x.moments[0].y.toFixed(2):d(x.moments.map(a=>a.x)),x.moments.filter(a=>a.opensShot).map(a=>a.t.toFixed(1)).join())}
await close()})()
